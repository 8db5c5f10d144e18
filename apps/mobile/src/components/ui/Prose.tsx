import { Span, Text, type TextProps } from './Text'

type Props = Omit<TextProps, 'children'> & { children: string }

/** One of Farnod's own sentences, with what stands between backticks set as code. */
export function Prose({ children, ...rest }: Props) {
  return (
    <Text {...rest}>
      {children.split(/`([^`]+)`/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Span
            key={index}
            font={
              rest.variant === 'control' || rest.variant === 'smallStrong' ? 'codeStrong' : 'code'
            }
          >
            {part}
          </Span>
        ),
      )}
    </Text>
  )
}

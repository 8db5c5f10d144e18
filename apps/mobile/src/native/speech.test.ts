import { AppState, DeviceEventEmitter, NativeModules } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }))
jest.useFakeTimers()

// The library's own JavaScript runs, over a stand-in for its patched native module.
const native = { addListener() {}, removeListeners() {} }
NativeModules.Voice = native
const { createSpeech } = require('./speech')

const callsBack = (...values) => jest.fn((...args) => args.at(-1)(...values))
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

const guess = (text) => ['onSpeechPartialResults', { value: [text] }]
const phrase = (text, startsAt) => ['onSpeechResults', { value: [text], startsAt }]
const error = (message) => ['onSpeechError', { error: { message } }]
const END = ['onSpeechEnd', {}]

async function emit(...events) {
  for (const event of events) {
    DeviceEventEmitter.emit(...event)
    await settle()
  }
}

let speech

async function start() {
  const dictation = { texts: [], ends: [] }
  speech.start({
    onTranscript: (text) => dictation.texts.push(text),
    onEnd: (fault) => dictation.ends.push(fault),
  })
  await settle()
  return dictation
}

async function stop() {
  speech.stop()
  await settle()
}

beforeEach(() => {
  native.isSpeechAvailable = callsBack(true)
  native.startSpeech = callsBack(false)
  native.stopSpeech = callsBack(false)
  native.destroySpeech = callsBack(false)
  VisionCamera.microphonePermissionStatus = 'authorized'
  VisionCamera.requestMicrophonePermission = jest.fn(async () => false)
  speech = createSpeech()
})

describe('the transcript', () => {
  test('grows across the pauses at which Android ends a run', async () => {
    const { texts, ends } = await start()
    await emit(guess(''), guess('run the'), phrase('run the tests'), END)
    await emit(guess(' again'), guess(''), ['onSpeechResults', { value: [] }], END)
    await emit(phrase('again'), END, error('7/No match'))

    expect(texts).toEqual([
      'run the',
      'run the tests',
      'run the tests again',
      'run the tests again again',
    ])
    expect(ends).toEqual([null])
    expect(native.destroySpeech).toHaveBeenCalledTimes(1)
  })

  test.each([
    ['is empty', phrase('', 0)],
    ['repeats the last phrase', phrase('Yes', 6)],
    ['repeats everything', phrase('Run the tests Yes Yes', 0.5)],
  ])('grows across pauses on iOS, when the last result %s', async (_, last) => {
    const { texts, ends } = await start()
    await emit(guess('Run the test'), phrase('Run the tests', 0.5))
    await emit(guess('Yes'), phrase('Yes', 4), guess('Yes'), phrase('Yes', 6))
    await stop()
    await emit(last, END)

    expect(texts).toEqual([
      'Run the test',
      'Run the tests',
      'Run the tests Yes',
      'Run the tests Yes Yes',
    ])
    expect(ends).toEqual([null])
    expect(native.startSpeech).toHaveBeenCalledTimes(1)
  })
})

describe('a stop', () => {
  test('waits for the last words, and takes none after the end', async () => {
    const dictation = await start()
    await emit(guess('commit'))
    await stop()
    await emit(phrase('commit and push'), END, guess('late'), error('5/Client side error'))

    expect(dictation).toEqual({ texts: ['commit', 'commit and push'], ends: [null] })
  })

  test.each([
    ['an error', [error('5/Client side error')]],
    ['nothing', []],
  ])('ends cleanly when the system answers it with %s', async (_, events) => {
    const { ends } = await start()
    await stop()
    await emit(...events)
    await settle(2000)

    expect(ends).toEqual([null])
    expect(native.destroySpeech).toHaveBeenCalledTimes(1)
  })

  test('still takes effect when it comes during the permission prompt', async () => {
    native.startSpeech = jest.fn()
    await start()
    await stop()
    expect(native.stopSpeech).not.toHaveBeenCalled()

    native.startSpeech.mock.lastCall.at(-1)(false)
    await settle(2000)
    expect(native.stopSpeech).toHaveBeenCalledTimes(1)
  })

  test('happens when the app leaves the screen', async () => {
    const { ends } = await start()
    AppState.addEventListener.mock.lastCall[1]('background')
    await settle(2000)

    expect(ends).toEqual([null])
  })

  test('happens when another dictation starts, which gets none of its words', async () => {
    const first = await start()
    const second = await start()
    await emit(phrase('one'), END, phrase('two'), END, error('1110/No speech detected'))

    expect(first).toEqual({ texts: ['one'], ends: [null] })
    expect(second).toEqual({ texts: ['two'], ends: [null] })
  })
})

describe('a fault', () => {
  test.each([
    [null, [true], 'not-determined'],
    ['denied', [true], 'denied'],
    ['denied', [false, 'denied'], 'authorized'],
    ['unsupported', [false], 'not-determined'],
  ])('of %s is found without a prompt', async (fault, availability, microphone) => {
    native.isSpeechAvailable = callsBack(...availability)
    VisionCamera.microphonePermissionStatus = microphone

    expect(await speech.check()).toBe(fault)
    expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled()
  })

  test.each([
    ['unsupported', () => (native.isSpeechAvailable = callsBack(false))],
    ['denied', () => (VisionCamera.microphonePermissionStatus = 'not-determined')],
  ])('of %s keeps the microphone shut', async (fault, arrange) => {
    arrange()

    expect((await start()).ends).toEqual([fault])
    expect(native.startSpeech).not.toHaveBeenCalled()
  })

  test('is reported when iOS is refused speech recognition', async () => {
    native.startSpeech = callsBack('denied')

    expect((await start()).ends).toEqual(['denied'])
  })

  test.each([
    ['9/Insufficient permissions', 'denied'],
    ["13/Didn't understand, please try again.", 'unsupported'],
    ['201/Siri and Dictation are disabled', 'unsupported'],
    ['3/Audio recording error', 'failed'],
    [undefined, 'failed'],
  ])('"%s" ends as %s and keeps the words', async (message, fault) => {
    const dictation = await start()
    await emit(guess('fix the'), error(message))

    expect(dictation).toEqual({ texts: ['fix the'], ends: [fault] })
  })
})

// Hermes has neither `crypto` nor `TextDecoder`, and modules look for them as they load.
import 'react-native-get-random-values'
import '@bacons/text-decoder/install'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name } from './app.json'
import { App } from './src/App'
import { phone } from './src/native/phone'

const Farnod = () => createElement(App, { device: phone })

AppRegistry.registerComponent(name, () => Farnod)

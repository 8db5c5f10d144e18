export { FakeComputer } from './fake-computer'
export { createFakeDevice, type FakeDevice } from './fake-device'
export { launch, launchPart, pairedDevice, pass, press } from './render-app'
export { anApproval, aProject, aSession } from './samples'

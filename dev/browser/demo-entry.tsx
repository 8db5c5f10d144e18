import { mountApp } from './mount-app'
import { demoCodes } from './panel/control-client'
import { forgetEarlierDemos } from './panel/forget-earlier-demos'
import { Panel } from './panel/Panel'

void mountApp({ panel: <Panel />, codes: demoCodes, prepare: forgetEarlierDemos })

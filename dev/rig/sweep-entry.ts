// The watchdog runs this when a computer's owner died without stopping it.
import { sweep } from './sweep'

const [root, ...otherFolders] = process.argv.slice(2)
if (root) await sweep(root, ...otherFolders)

export { enforceRequestLimit } from './enforceRequestLimit';
export { runMetered } from './runMetered';
export { readUsage } from './usage';

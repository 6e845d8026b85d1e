export { QueueScreen } from './QueueScreen';
export { ReportButton } from './ReportButton';

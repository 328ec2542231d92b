export { replyFiles } from './attachments';
export { converse, type Incoming } from './converse';
export { sendNotice, type Notice } from './notices';

import { createDownloadUrl, createUploadUrl, deleteUnsentMedia } from './mediaTransfers';
import { sendPhoto } from './sendPhoto';

export const mediaHandlers = { createUploadUrl, createDownloadUrl, deleteUnsentMedia, sendPhoto };

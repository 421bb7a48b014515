import sharp from 'sharp';
import type { Phone } from '../support/phone';
import { getButton } from './conversation';

const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#f6b26b"/><circle cx="320" cy="290" r="110" fill="#fff2cc"/>
  <rect y="300" width="640" height="180" fill="#1c4587"/></svg>`;

/** Selects a generated picture in the photo picker, which opens the preview. */
export async function pickPhoto(phone: Phone, buttonName = 'Choose a photo') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await getButton(phone, buttonName).click();
  const buffer = await sharp(Buffer.from(PICTURE)).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'sunset.jpg', mimeType: 'image/jpeg', buffer });
}

import { z } from 'zod';

const requiredText = z.string().trim().min(1);

const settingsSchema = z.object({
  firebase: z.object({ apiKey: requiredText, projectId: requiredText, appId: requiredText }),
  operatorName: requiredText,
  contactEmail: requiredText.pipe(z.email()),
  // z.url() relies on the URL constructor, which accepts any string in React Native.
  inviteUrl: requiredText.pipe(z.string().regex(/^https:\/\/\S+$/)),
});

type SettingsResult =
  | { isValid: true; settings: z.output<typeof settingsSchema> }
  | { isValid: false; invalidKeys: string[] };

/** Validates the contents of porchlight.config.json. */
export function parseSettings(input: unknown): SettingsResult {
  const result = settingsSchema.safeParse(input);
  return result.success
    ? { isValid: true, settings: result.data }
    : { isValid: false, invalidKeys: result.error.issues.map(issue => issue.path.join('.')) };
}

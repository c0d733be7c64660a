import { requestOf } from './request';
import { lineOfText } from './text';

export interface Push {
  noticeId: string;
  title: string;
  authorName: string;
  departmentName: string;
  createdAt: string;
  expiresAt: string;
}

/** Live notices that went up since this phone registered, and that its user has not opened. */
export interface MissedPushes {
  pushes: Push[];
}

export const pushRegistrationSchema = requestOf({
  token: lineOfText({ label: 'The push token', min: 16, max: 200 }),
});

import { randomUUID } from 'node:crypto';
import { NOTICE_LIFETIME_DAYS, PAGE_SIZE, type Notice } from '@pinweek/contract';
import { addDays } from 'date-fns/addDays';

type Fields = Partial<Notice> & { fileName?: string; minutesOld?: number };

/** A notice that no server has, for canned replies and for filling the phone's database. */
export function madeUpNotice({ fileName, minutesOld = 0, ...fields }: Fields = {}): Notice {
  const createdAt = new Date(Date.now() - minutesOld * 60_000);
  const fileKey = `${randomUUID()}.pdf`;
  const pdf = { kind: 'pdf', mime: 'application/pdf', sizeBytes: 2048, durationSec: null } as const;

  return {
    id: randomUUID(),
    departmentId: randomUUID(),
    spaces: ['ug'],
    authorId: randomUUID(),
    authorName: 'Dr Anita Rao',
    title: 'Lab moved',
    body: '',
    attachment: fileName ? { ...pdf, fileKey, url: `/files/${fileKey}`, name: fileName } : null,
    commentsEnabled: true,
    status: 'active',
    createdAt: createdAt.toISOString(),
    expiresAt: addDays(createdAt, NOTICE_LIFETIME_DAYS).toISOString(),
    editedAt: null,
    viewCount: 0,
    downloadCount: 0,
    reactionCounts: { '👍': 0, '❤️': 0, '😮': 0, '✅': 0 },
    commentCount: 0,
    viewed: false,
    myReaction: null,
    ...fields,
  };
}

/** "Notice 1" is the newest. */
export function madeUpBoard(size: number) {
  const notices = Array.from({ length: size }, (_, index) =>
    madeUpNotice({ title: `Notice ${index + 1}`, minutesOld: index }),
  );

  function pageAt(cursor?: string | null) {
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    return {
      notices: notices.slice(end - PAGE_SIZE, end),
      nextCursor: end < size ? String(end) : null,
    };
  }

  return { notices, pageAt };
}

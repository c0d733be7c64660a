import type { Draft } from '../../../store/drafts';
import type { Upload } from '../usePosting';
import { AttachedFile } from './AttachedFile';
import type { Job } from './jobs';
import { JobCard, UploadCard } from './ProgressCards';

interface Props {
  draft: Draft;
  job: Job | undefined;
  upload: Upload | null;
  isPosting: boolean;
}

export function AttachmentSection({ draft, job, upload, isPosting }: Props) {
  if (upload) return <UploadCard upload={upload} />;
  if (job) return <JobCard job={job} />;
  return <AttachedFile draft={draft} disabled={isPosting} />;
}

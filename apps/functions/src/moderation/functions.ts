import { reportAbuseContract } from '@crosspaws/domain/moderation/abuse-report';
import { setBlockContract } from '@crosspaws/domain/moderation/block';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { mailNewReports } from './mail-reports';
import { reportAbuse } from './report-abuse';
import { setBlock } from './set-block';

export function createModerationFunctions(getServices: ServicesProvider) {
  return {
    setBlock: createCallable(getServices, setBlockContract, setBlock),
    reportAbuse: createCallable(getServices, reportAbuseContract, reportAbuse),
    mailNewReports: createScheduledJob(getServices, 'every 1 minutes', mailNewReports),
  };
}

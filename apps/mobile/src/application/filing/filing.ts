import type { FieldReasons, Service } from '@complaints/contracts';

import { newId } from '../../device/storage/cipher';
import type { FilingDraft } from '../../domain/drafts';
import { asFailure, Failure, ignoreFailure } from '../../domain/failure';
import { readServiceForm } from '../../validation/serviceForm';
import { requireOnline } from '../session/connection';
import { useContent } from '../content';
import { filesPrepared } from './draftFiles';
import { draftAt, dropDraft, saveDraft, showDraft, useDrafts } from './drafts';
import { accountIfOpen, accountStore, openAccount } from '../session/openAccount';
import { useProfile } from '../session/profile';
import { noteDetail } from '../tracking/requests';
import { sendWithFiles } from '../outbox/uploads';

/** The submission under way for each service. A second tap joins it. */
export const useSubmissions = accountStore<Partial<Record<Service, Promise<string>>>>({});

export const filingDraft = (service: Service) => draftAt(service) as FilingDraft | undefined;

export function useFilingDraft<Part>(service: Service, pick: (draft?: FilingDraft) => Part): Part {
  return useDrafts(({ drafts }) => pick(drafts[service] as FilingDraft | undefined));
}

/** Submit was pressed, so the draft cannot change. */
export function useIsSubmitted(service: Service): boolean {
  const frozen = useFilingDraft(service, (draft) => !!draft?.frozenBody);
  return useSubmissions((submissions) => !!submissions[service]) || frozen;
}

export function useCanStartOver(service: Service): boolean {
  return useFilingDraft(service, (draft) => !!draft?.updatedAt && !draft.frozenBody);
}

export function beginFiling(service: Service): void {
  if (filingDraft(service)?.updatedAt) return;
  const { user } = useProfile.getState();
  const prefilled = { fullName: user?.fullName ?? '', nationalId: user?.nationalId ?? '' };
  showDraft({
    kind: 'filing',
    service,
    requestId: newId(),
    step: 'details',
    values: service === 'travelBan' ? prefilled : {},
    files: [],
    frozenBody: null,
    updatedAt: null,
  });
}

export function editFiling(
  service: Service,
  change: Partial<Pick<FilingDraft, 'values' | 'step'>>
) {
  const draft = filingDraft(service);
  if (draft && !draft.frozenBody) saveDraft({ ...draft, ...change }).catch(ignoreFailure);
}

export function readFiling({ service, values }: FilingDraft) {
  return readServiceForm(service, values, useContent.getState().departments);
}

function bodyOf(draft: FilingDraft) {
  const reading = readFiling(draft);
  if (!reading.ok) {
    const names = Object.keys(reading.problems);
    const fields: FieldReasons = Object.fromEntries(names.map((name) => [name, 'invalid']));
    throw new Failure('validation', { fields });
  }
  const attachmentIds = draft.files.map((file) => file.id);
  return { id: draft.requestId, type: draft.service, fields: reading.value, attachmentIds };
}

async function send(service: Service): Promise<string> {
  const account = openAccount();
  const latest = () => {
    const draft = filingDraft(service);
    if (!draft || account !== accountIfOpen()) throw new Failure('cancelled');
    return draft;
  };

  async function freezeAndSubmit() {
    const before = latest().frozenBody;
    const frozenBody = before ?? bodyOf(latest());
    await saveDraft({ ...latest(), step: 'review', frozenBody }).catch((error) => {
      // Nothing has left the phone, and the user may need to remove a file to make room.
      showDraft({ ...latest(), frozenBody: before });
      throw error;
    });
    return account.api.submit(frozenBody).catch(async (error) => {
      // Only these two prove that the server does not hold the request.
      const { status } = asFailure(error);
      if (status === 409 || status === 422) await saveDraft({ ...latest(), frozenBody: null });
      throw error;
    });
  }

  await Promise.all([requireOnline(), filesPrepared(service)]);
  const request = await sendWithFiles(service, freezeAndSubmit);
  noteDetail(request);
  await dropDraft(service);
  return request.id;
}

/** Files the draft exactly once, and gives the request's id. */
export function submitFiling(service: Service): Promise<string> {
  const underWay = useSubmissions.getState()[service];
  if (underWay) return underWay;
  const submission = send(service).finally(() => useSubmissions.setState({ [service]: undefined }));
  useSubmissions.setState({ [service]: submission });
  return submission;
}

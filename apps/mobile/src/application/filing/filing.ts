import { prefillFor, type FieldReasons, type Service } from '@complaints/contracts';

import { newId } from '../../device/storage/cipher';
import { blankDraft, type FilingDraft } from '../../domain/drafts';
import { Failure } from '../../domain/failure';
import { readServiceForm } from '../../validation/serviceForm';
import { useContent } from '../content';
import { dequeue, enqueue } from '../outbox/queue';
import { openAccount } from '../session/openAccount';
import { draftAt, editDraft, showDraft, useOutbox } from './drafts';

export const filingDraft = (service: Service) => draftAt(service) as FilingDraft | undefined;

export function useFilingDraft<Part>(service: Service, pick: (draft?: FilingDraft) => Part): Part {
  return useOutbox(({ drafts }) => pick(drafts[service] as FilingDraft | undefined));
}

/** Submit was pressed, so the draft cannot change. */
export const useIsSubmitted = (service: Service) =>
  useFilingDraft(service, (draft) => !!draft?.queuedAt);

export const useCanStartOver = (service: Service) =>
  useFilingDraft(service, (draft) => !!draft?.updatedAt && !draft.dispatched);

export function beginFiling(service: Service): void {
  if (filingDraft(service)?.updatedAt) return;
  const account = openAccount();
  const { user } = account.stores.profile.getState();
  const id = newId();
  showDraft(account, {
    ...blankDraft,
    kind: 'filing',
    id,
    requestId: id,
    service,
    step: 'details',
    values: prefillFor(service, user),
    fields: {},
  });
}

export function editFiling(
  service: Service,
  change: Partial<Pick<FilingDraft, 'values' | 'step'>>
): void {
  const draft = filingDraft(service);
  if (!draft || draft.queuedAt) return;
  const refusal = change.values ? null : draft.refusal;
  void editDraft(openAccount(), draft.id, () => ({ ...draft, ...change, refusal }));
}

/** Resolves once the request is in the outbox, which files it exactly once. */
export async function submitFiling(service: Service): Promise<void> {
  const draft = filingDraft(service);
  if (!draft) return;
  const reading = readServiceForm(service, draft.values, useContent.getState().departments);
  if (reading.ok)
    return enqueue(openAccount(), { ...draft, step: 'review', fields: reading.value });
  const names = Object.keys(reading.problems);
  const fields: FieldReasons = Object.fromEntries(names.map((name) => [name, 'invalid']));
  throw new Failure('validation', { fields });
}

export async function cancelFiling(service: Service): Promise<void> {
  const draft = filingDraft(service);
  if (draft) await dequeue(openAccount(), draft);
}

import { check, checkPartly, verdict, type CheckContext, type Clean } from './check';
import type { FieldReasons } from './errors';
import { MessageBody, SubmitBody } from './schemas/requests';
import { StatusBody } from './schemas/reviewer';
import { serviceForms } from './services';
import { needsNote } from './status';

// The bodies in which one field's rule depends on another.

function reasonsOf(checked: { ok: true } | { ok: false; fields: FieldReasons }): FieldReasons {
  return checked.ok ? {} : checked.fields;
}

export function checkSubmission(input: unknown, context: CheckContext) {
  const body = checkPartly(SubmitBody, input, context);
  const { type, fields } = body.value;
  if (!type || !fields) return body;
  const form = check(serviceForms[type], fields, context);
  return verdict<Clean<typeof SubmitBody>>(
    { ...body.value, fields: form.ok ? form.value : undefined },
    { ...reasonsOf(body), ...reasonsOf(form) }
  );
}

export function checkMessage(input: unknown, context: CheckContext) {
  const message = checkPartly(MessageBody, input, context);
  const { body, attachmentIds } = message.value;
  if (body !== '' || attachmentIds?.length !== 0) return message;
  return verdict(message.value, { ...reasonsOf(message), body: 'required' });
}

export function checkStatusMove(input: unknown, context: CheckContext) {
  const move = checkPartly(StatusBody, input, context);
  const { status, note, attachmentIds = [] } = move.value;
  const wantsNote = attachmentIds.length > 0 || (status && needsNote(status));
  if (!wantsNote || note !== null) return move;
  return verdict(move.value, { ...reasonsOf(move), note: 'required' });
}

import type { FieldName, Service, ServiceFields } from '../services';

/** The fields whose answer is one of a few fixed values, with the words for each value. */
type ChoiceStrings<Fields> = {
  [Name in keyof Fields as string extends Fields[Name] ? never : Name]: Record<
    Fields[Name] & string,
    string
  >;
};

/** A service, field or choice without its words fails the type check. */
export type ServiceStrings = {
  service: Record<Service, Record<'name' | 'when' | 'usefulFiles', string> & { atHand: string[] }>;
  group: Record<Service, Record<string, string>>;
  field: { [Of in Service]: Record<FieldName<Of>, string> };
  hint: { [Of in Service]: Partial<Record<FieldName<Of>, string>> };
  choice: { [Of in Service]: ChoiceStrings<ServiceFields<Of>> };
  missing: Record<'answer' | 'service', string>;
};

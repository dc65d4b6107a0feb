import type { FieldProps } from '../../components/form/FieldFrame';

/** `field` gives a field's form, name and label. */
export type ServiceFormProps = Readonly<{ field(name: string): FieldProps }>;

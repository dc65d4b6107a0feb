import { FieldGroup } from '../../components/form/FieldGroup';
import { useTranslation } from '../../i18n/translation';
import { ServiceField, type ServiceFormProps } from './ServiceField';

export function ComplaintForm({ form }: ServiceFormProps) {
  const { t } = useTranslation();
  const field = { form, service: 'complaint' } as const;
  return (
    <>
      <FieldGroup title={t('group.complaint.who')}>
        <ServiceField {...field} name="subject" />
        <ServiceField {...field} name="departmentId" />
        <ServiceField {...field} name="employee" />
      </FieldGroup>
      <FieldGroup title={t('group.complaint.what')}>
        <ServiceField {...field} name="incidentDate" calendar />
        <ServiceField {...field} name="incidentPlace" />
        <ServiceField {...field} name="description" />
      </FieldGroup>
    </>
  );
}

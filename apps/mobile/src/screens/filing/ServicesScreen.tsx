import { services } from '@complaints/contracts';

import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import { ServiceCard } from './ServiceCard';

export function ServicesScreen() {
  return (
    <Page title={useTranslation().t('filing.title')} readOnly>
      {services.map((service) => (
        <ServiceCard key={service} service={service} />
      ))}
    </Page>
  );
}

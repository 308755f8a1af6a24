import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { TextPage } from './TextPage';

export function ImprintScreen(): ReactElement {
  const { t } = useTranslation();
  const { publisher } = useServices().appInfo;
  const publisherSections = publisher
    ? [
        {
          title: t('imprint.publisher'),
          text: [publisher.name, publisher.address, ...publisher.details].join('\n'),
        },
        { title: t('imprint.contact'), text: publisher.email },
      ]
    : [{ title: t('imprint.publisher'), text: t('imprint.missing') }];
  return (
    <TextPage
      title={t('imprint.title')}
      sections={[
        ...publisherSections,
        { title: t('imprint.contentTitle'), text: t('imprint.content') },
      ]}
    />
  );
}

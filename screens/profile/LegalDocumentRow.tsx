import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

const DOCUMENT_ICONS = { terms: FileText, privacy: Lock };

export function LegalDocumentRow({ document }: { document: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={DOCUMENT_ICONS[document]}
      title={t(`legal.${document}.title`)}
      onPress={() => router.navigate(`/legal/${document}`)}
    />
  );
}

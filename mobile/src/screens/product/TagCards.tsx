import { COMMON_LABELS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { isOneOf } from '../../utils/productText';

export function AdditiveCard({ additives }: { additives: string[] }): ReactElement {
  return <TagCard title={useTranslation().t('sheet.additives')} tags={additives} tone="muted" />;
}

export function LabelCard({ labels }: { labels: string[] }): ReactElement {
  const { t } = useTranslation();
  const names = labels.map((id) => (isOneOf(COMMON_LABELS, id) ? t(`label.${id}`) : id));
  return <TagCard title={t('sheet.labels')} tags={names} tone="good" />;
}

interface Props {
  title: string;
  tags: string[];
  tone: 'good' | 'muted';
}

function TagCard({ title, tags, tone }: Props): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <Card title={title}>
      <View style={styles.tags}>
        {[...new Set(tags)].map((tag) => (
          <Tag key={tag} text={tag} tone={tone} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

import type { Finding } from '@scanner/domain/ingredients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Drawer } from '../../components/Drawer';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { useAvoidToggle } from '../../hooks/avoid';
import { useOpenPage } from '../../hooks/externalLinks';
import type { Substance } from '../../types/contents';
import { joinDetails } from '../../utils/productText';

interface Props {
  substance: Substance;
  onClose: () => void;
}

export function SubstanceDrawer({ substance, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, plainName, role, explanation, findings, choice } = substance;
  const { isAvoided, toggle } = useAvoidToggle(choice);
  const summary = joinDetails(plainName, role);

  return (
    <Drawer title={title} onClose={onClose}>
      {summary !== '' && <Txt variant="label">{summary}</Txt>}
      {explanation && <Txt>{explanation}</Txt>}
      {summary !== '' && (
        <Txt variant="detail" tone="muted">
          {t('substance.modelWritten')}
        </Txt>
      )}
      <Button
        label={t(isAvoided ? 'substance.stopAvoiding' : 'substance.avoid')}
        icon={isAvoided ? 'hand-left' : 'hand-left-outline'}
        variant="outline"
        onPress={toggle}
      />
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} />
      ))}
      {findings.length === 0 && (
        <Txt tone="muted">
          {t(choice.list === 'additives' ? 'substance.unknownAdditive' : 'substance.noRule')}
        </Txt>
      )}
    </Drawer>
  );
}

function FindingCard({
  finding: { tone, tag, text, source, date, url },
}: {
  finding: Finding;
}): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage(t('common.noConnection'));
  const citation = joinDetails(source, date.slice(0, 4));

  return (
    <Card
      action={{ label: `${text} ${citation}`, role: 'link', onPress: () => openPage(url) }}
      style={styles.finding}
    >
      {tag && <Tag text={tag} tone={tone === 'caution' ? 'caution' : 'muted'} />}
      <Txt>{text}</Txt>
      <View style={styles.source}>
        <Txt variant="detail" tone="good">
          {citation}
        </Txt>
        <Icon name="open-outline" size={14} tone="good" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'flex-start', gap: 6 },
  source: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
});

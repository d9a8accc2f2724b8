import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/announce';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Thumbnail } from '../../components/Thumbnail';
import { Txt } from '../../components/Txt';
import { type PhotoSource, pickPhoto } from '../../hooks/submissions';

interface Props {
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function PhotoField({ uri, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<'photoDenied' | 'photoFailed' | null>(null);

  const complaint = problem ? t(`unknown.${problem}`) : undefined;
  useAnnouncement(complaint);

  function pick(source: PhotoSource): void {
    pickPhoto(source).then(
      (photo) => {
        setProblem(photo.kind === 'denied' ? 'photoDenied' : null);
        if (photo.kind === 'picked') onChange(photo.uri);
      },
      () => setProblem('photoFailed'),
    );
  }

  if (uri) {
    return (
      <View style={styles.chosen}>
        <Thumbnail photoUri={uri} kind={null} size={72} />
        <Button
          label={t('unknown.removePhoto')}
          variant="outline"
          icon="close"
          onPress={() => onChange(null)}
        />
      </View>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={t('unknown.choosePhoto')}
          variant="outline"
          icon="images-outline"
          onPress={() => pick('library')}
        />
        <Button
          label={t('unknown.takePhoto')}
          variant="outline"
          icon="camera-outline"
          onPress={() => pick('camera')}
        />
      </ButtonRow>
      {complaint && (
        <Txt variant="detail" tone="danger" role="alert">
          {complaint}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
});

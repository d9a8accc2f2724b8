import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecallMark } from '../types/recall';
import { isRedMark } from '../utils/recallMarks';
import { Tag } from './Tag';

export function RecallTag({ mark }: { mark: RecallMark }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag text={t(`recall.marks.${mark}`)} tone={isRedMark(mark) ? 'danger' : 'caution'} icon="warning" />
  );
}

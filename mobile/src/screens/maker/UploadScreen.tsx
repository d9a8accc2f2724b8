import { useNavigation } from '@react-navigation/native';
import type { UploadReport } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FactLine } from '../../components/FactLine';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { type CheckedFile, useUpload } from '../../hooks/makerProducts';
import { useToast } from '../../hooks/toast';
import { ErrorText } from '../shared/ErrorText';
import { cellLabel } from './cellLabel';
import { SignedIn } from './SignedIn';

const COUNTS = ['added', 'updated', 'unchanged', 'forReview'] as const;
const COVERED_FACTS = [
  ['brand', 'editor.brand'],
  ['ingredients', 'sheet.ingredients'],
  ['nutrition', 'sheet.nutrition'],
] as const;
const UNUSED = ['unusedColumns', 'unusedSheets'] as const;
const LINES_NAMED = 20;

export function UploadScreen(): ReactElement {
  return (
    <SignedIn>
      <Upload />
    </SignedIn>
  );
}

function Upload(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { check, confirm } = useUpload();
  const checked = check.data;

  function choose(): void {
    confirm.reset();
    check.mutate();
  }
  function onSuccess(): void {
    toast({ text: t('upload.done') });
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorText error={check.error ?? confirm.error} />
      <ButtonRow>
        <Button
          label={t('upload.choose')}
          variant={checked ? 'outline' : 'action'}
          busy={check.isPending}
          disabled={confirm.isPending}
          onPress={choose}
        />
        {checked && (
          <Button
            label={t('upload.confirm')}
            disabled={checked.report.added + checked.report.updated + checked.report.forReview === 0}
            busy={confirm.isPending}
            onPress={() => confirm.mutate(checked, { onSuccess })}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Page header={<TitleBar hasBack title={t('upload.title')} />} footer={footer}>
      {checked ? (
        <Report {...checked} />
      ) : (
        <EmptyState icon="document-text-outline" title={t('upload.introTitle')} body={t('upload.intro')} />
      )}
    </Page>
  );
}

function Report({ name, report }: CheckedFile): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Note icon="information-circle-outline" text={t('upload.notYet')} />
      <Card title={name}>
        {COUNTS.map((count) => (
          <FactLine key={count} name={t(`upload.${count}`)} value={report[count]} />
        ))}
      </Card>
      <Problems
        title={t('upload.replacedEdits')}
        problems={report.replacedEdits.map((edit) => ({ ...edit, cause: cellLabel(edit.cause, t) }))}
      />
      <Problems title={t('upload.skipped')} problems={report.skipped} />
      <Problems title={t('upload.leftOut')} problems={report.leftOut} />
      {report.coverage.products > 0 && (
        <Card title={t('upload.coverage')}>
          {COVERED_FACTS.map(([fact, name]) => (
            <FactLine
              key={fact}
              name={t(name)}
              value={`${report.coverage[fact]} / ${report.coverage.products}`}
            />
          ))}
        </Card>
      )}
      {UNUSED.map(
        (part) =>
          report[part].length > 0 && (
            <Card key={part} title={t(`upload.${part}`)}>
              <Txt tone="muted">{report[part].join(', ')}</Txt>
            </Card>
          ),
      )}
    </>
  );
}

function Problems({
  title,
  problems,
}: {
  title: string;
  problems: UploadReport['skipped'];
}): ReactElement | null {
  const { t } = useTranslation();
  if (problems.length === 0) return null;
  return (
    <Card title={title}>
      {problems.map(({ cause, count, places }) => {
        const lines = places.slice(0, LINES_NAMED).join(', ') + (count > LINES_NAMED ? `… (${count})` : '');
        return <FactLine key={cause} name={cause} value={t('upload.lines', { lines })} />;
      })}
    </Card>
  );
}

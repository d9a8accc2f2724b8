import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { Confirmation } from '../../components/Confirmation';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { SwitchCard } from '../../components/SwitchCard';
import { TitleBar } from '../../components/TitleBar';
import { useThreads } from '../../hooks/chat';
import {
  useMakerServices,
  useMakerRefresh,
  useKeyState,
  useMakerAccount,
  useMakerSession,
  useSetMessageMails,
} from '../../hooks/maker';
import { useLinkForm } from '../../hooks/makerLinks';
import { joinDetails, wrappable } from '../../utils/productText';
import { inBackground } from '../../utils/tasks';
import { ErrorText } from '../shared/ErrorText';
import { CustomerThreads } from './CustomerThreads';
import { Feedback } from './Feedback';
import { KeyStep } from './KeyStep';
import { LinkEditor } from './LinkEditor';
import { OwnProducts } from './OwnProducts';
import { SignedIn } from './SignedIn';

const SECTIONS = ['store', 'products', 'feedback', 'messages'] as const;
type Section = (typeof SECTIONS)[number];

export function MakerScreen(): ReactElement {
  return (
    <SignedIn>
      <Console />
    </SignedIn>
  );
}

function Console(): ReactElement {
  const { t } = useTranslation();
  const { threadStore, setStore } = useMakerServices();
  const { name, email, storeUrl } = useMakerAccount();
  const [section, setSection] = useState<Section>('store');
  useMakerRefresh(section);
  // Held here, so that a look at another section keeps what was typed.
  const storeForm = useLinkForm(storeUrl, setStore);
  const threads = useThreads(threadStore) ?? [];
  const unread = threads.filter((thread) => thread.unread > 0).length;

  const key = useKeyState().kind;
  // A new recovery code comes before everything else. The links need no key.
  const view = key === 'new' || (section === 'messages' && key !== 'ready') ? 'key' : section;
  const names: Record<Section, string> = {
    store: t('maker.store'),
    products: t('maker.products'),
    feedback: t('feedback.title'),
    messages: joinDetails(t('inbox.messages'), unread > 0 && String(unread)),
  };

  const header = (
    <>
      <TitleBar hasBack title={name} subtitle={wrappable(email)}>
        <SignOut />
      </TitleBar>
      {key !== 'new' && (
        <Choices
          kind="tabs"
          label={t('maker.title')}
          values={SECTIONS}
          selected={section}
          nameOf={(value) => names[value]}
          onSelect={setSection}
        />
      )}
    </>
  );

  return (
    <Page header={header} fixed={view !== 'key' && view !== 'store'}>
      {view === 'key' && <KeyStep />}
      {view === 'store' && (
        <LinkEditor form={storeForm} label={t('maker.storeUrl')} hint={t('maker.storeHint')} />
      )}
      {view === 'store' && <MailSwitch />}
      {view === 'feedback' && <Feedback />}
      {view === 'products' && <OwnProducts />}
      {view === 'messages' && <CustomerThreads threads={threads} />}
      <DiscardGuard hasDraft={storeForm.hasDraft} />
    </Page>
  );
}

function MailSwitch(): ReactElement {
  const { t } = useTranslation();
  const { messageMails } = useMakerAccount();
  const { mutate, isPending, variables, error } = useSetMessageMails();
  return (
    <SwitchCard
      label={t('maker.mails')}
      hint={t('maker.mailsHint')}
      isOn={isPending ? variables : messageMails}
      onChange={mutate}
    >
      <ErrorText error={error} />
    </SwitchCard>
  );
}

function SignOut(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useMakerSession();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton label={t('maker.signOut')} icon="log-out-outline" onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirmation
          title={t('maker.signOut')}
          warning={t('maker.signOutWarning')}
          confirmLabel={t('maker.signOut')}
          onConfirm={() => inBackground(signOut())}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

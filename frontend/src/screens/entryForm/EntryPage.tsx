import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/ConfirmSheet';
import { IconButton } from '@/components/base/IconButton';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/layout/Page';
import { SAVE_FAILED } from '@/config/messages';
import { useStack } from '@/hooks/useStack';
import type { EntryKind } from '@/types/entries';

import type { EntryEditor } from './useEntryForm';

interface EntryPageProps {
  kind: EntryKind;
  editor: EntryEditor;
  /** Leaving asks first. A form of a few taps is not worth the question. */
  hasTypedWork?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const NEW_TITLES: Record<EntryKind, string> = {
  meal: 'Log a meal',
  symptom: 'Log a symptom',
  stool: 'Log a stool',
  water: 'Log water',
  supplement: 'Log a supplement',
  mood: 'Stress and mood',
};

export function EntryPage({
  kind,
  editor,
  hasTypedWork = false,
  scrollRef,
  children,
}: EntryPageProps): ReactElement {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasTypedWork, ({ data: { action } }) =>
    editor.isFinishing() ? stack.dispatch(action) : setLeaving(action)
  );

  return (
    <Page
      title={editor.isNew ? NEW_TITLES[kind] : `Edit ${kind}`}
      leave="cancel"
      scrollRef={scrollRef}
      action={
        !editor.isNew && (
          <IconButton
            icon="trash-outline"
            variant="onFill"
            label={`Delete ${kind}`}
            onPress={editor.remove}
          />
        )
      }
      footer={
        <>
          {editor.hasFailed && <Notice tone="red" message={SAVE_FAILED} />}
          <Button label={`Save ${kind}`} onPress={editor.save} />
        </>
      }
    >
      {children}
      {leaving && (
        <ConfirmSheet
          title={editor.isNew ? `Discard this ${kind}?` : 'Discard your changes?'}
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={() => {
            setLeaving(undefined);
            stack.dispatch(leaving);
          }}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}

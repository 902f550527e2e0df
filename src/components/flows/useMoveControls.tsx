import type { Flow, FlowMove } from '@aulario/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DecisionDialog, Row } from '..';
import type { Tone } from '../../config/theme';
import type { MakeMove } from '../../hooks/flows/useMove';
import { useLanguage } from '../../hooks/useLanguage';

export interface MoveControls {
  flow: Flow;
  /** Those that the server says are open. */
  moves: readonly string[];
  /** What is being decided on, as the dialog's title. */
  name: string;
  /** A dialog decides on the step at which it opened, also when it is confirmed twice. */
  since?: string;
  makeMove: MakeMove;
  /** By move: more to read before confirming it. */
  warnings?: Record<string, ReactNode>;
}

function toneOf(flow: Flow, move: FlowMove): Tone | undefined {
  const tone = flow.states[move.to]?.tone;
  return tone === 'good' || tone === 'bad' ? tone : undefined;
}

/**
 * A button for each open move, and the dialog that confirms it. They are drawn
 * apart, so that a refusal stays on screen when the buttons go.
 */
export function useMoveControls({
  flow,
  moves,
  name,
  since,
  makeMove,
  warnings,
}: MoveControls): {
  buttons: ReactNode;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  const [asked, ask] = useState<
    FlowMove & { move: string; name: string; since?: string }
  >();
  const open = Object.entries(flow.moves).filter(([move]) =>
    moves.includes(move),
  );
  const leading = open
    .filter(
      ([, { to }]) => !['bad', 'neutral'].includes(flow.states[to]?.tone ?? ''),
    )
    .pop()?.[0];

  return {
    buttons: open.length > 0 && (
      <Row wrap style={styles.row}>
        {open.map(([move, rule]) => (
          <View key={move} style={styles.place}>
            <Button
              label={rule[language].label}
              variant={move === leading ? 'solid' : 'outline'}
              tone={toneOf(flow, rule)}
              write={{ isPending: false }}
              onPress={() => ask({ ...rule, move, name, since })}
            />
          </View>
        ))}
      </Row>
    ),
    dialog: asked && (
      <DecisionDialog
        title={asked.name}
        summary={asked[language].summary}
        confirmLabel={asked[language].label}
        tone={toneOf(flow, asked)}
        irreversible={asked.irreversible}
        comment={
          asked.comment && {
            label: t('flows.comment'),
            required: asked.comment === 'required',
          }
        }
        onConfirm={comment =>
          makeMove({ move: asked.move, comment, since: asked.since })
        }
        onClose={() => ask(undefined)}
      >
        {warnings?.[asked.move]}
      </DecisionDialog>
    ),
  };
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  place: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});

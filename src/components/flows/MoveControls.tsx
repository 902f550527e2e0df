import type { Flow, FlowMove } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DecisionDialog, Row } from '..';
import type { Tone } from '../../config/theme';
import type { AskedMove, MakeMove } from '../../hooks/flows/useMove';
import { useLanguage } from '../../hooks/useLanguage';

function toneOf(flow: Flow, move: FlowMove): Tone | undefined {
  const tone = flow.states[move.to]?.tone;
  return tone === 'good' || tone === 'bad' ? tone : undefined;
}

interface ButtonsProps {
  flow: Flow;
  /** Those that the server says are open. */
  moves: readonly string[];
  onAsk(choice: Pick<AskedMove, 'move' | 'rule'>): void;
}

export function MoveButtons({
  flow,
  moves,
  onAsk,
}: ButtonsProps): ReactElement {
  const language = useLanguage();
  const open = Object.entries(flow.moves).filter(([move]) =>
    moves.includes(move),
  );
  const leading = open
    .filter(
      ([, { to }]) => !['bad', 'neutral'].includes(flow.states[to]?.tone ?? ''),
    )
    .pop()?.[0];

  return (
    <Row wrap style={styles.row}>
      {open.map(([move, rule]) => (
        <View key={move} style={styles.place}>
          <Button
            label={rule[language].label}
            variant={move === leading ? 'solid' : 'outline'}
            tone={toneOf(flow, rule)}
            write={{ isPending: false }}
            onPress={() => onAsk({ move, rule })}
          />
        </View>
      ))}
    </Row>
  );
}

interface DialogProps {
  flow: Flow;
  asked: AskedMove;
  makeMove: MakeMove;
  onClose(): void;
  children?: ReactNode;
}

/** Drawn apart from the buttons, so that a refusal stays on screen when they go. */
export function MoveDialog({
  flow,
  asked: { move, rule, name, since },
  makeMove,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { summary, label } = rule[useLanguage()];
  return (
    <DecisionDialog
      title={name}
      summary={summary}
      confirmLabel={label}
      tone={toneOf(flow, rule)}
      irreversible={rule.irreversible}
      comment={
        rule.comment && {
          label: t('flows.comment'),
          required: rule.comment === 'required',
        }
      }
      onConfirm={comment => makeMove({ move, comment, since })}
      onClose={onClose}
    >
      {children}
    </DecisionDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  place: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});

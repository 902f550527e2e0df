import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BarChart,
  Button,
  Card,
  ProgressBar,
  QueryView,
  Row,
  Stack,
  Text,
} from '..';
import type { Bar } from '../../types/charts';
import type { Loadable } from '../../types/loadable';

interface Props {
  report: 'funnel' | 'seats' | 'passes' | 'rooms' | 'averages';
  total?: Pick<Bar, 'figure' | 'detail'>;
  /** What the bars show. */
  caption?: string;
  bars: Loadable<Bar[]>;
  onOpen(): void;
  children?: ReactNode;
}

/** One report at a glance, with the way to what lies behind it. */
export function ReportCard({
  report,
  total,
  caption,
  bars,
  onOpen,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`reports.${report}.title`);
  return (
    <Card
      title={title}
      actions={
        !!bars.data?.length && (
          <Button
            variant="plain"
            label={t(`reports.${report}.open`)}
            onPress={onOpen}
          />
        )
      }
    >
      {children}
      <QueryView query={bars}>
        {shown =>
          shown.length === 0 ? (
            <Text>{t(`reports.${report}.empty`)}</Text>
          ) : (
            <Stack gap="sm">
              {total && (
                <Row wrap align="baseline">
                  <Text variant="display">{total.figure}</Text>
                  <Text>{total.detail}</Text>
                </Row>
              )}
              {!!caption && <Text variant="tag">{caption}</Text>}
              <BarChart label={caption ?? title} bars={shown} />
            </Stack>
          )
        }
      </QueryView>
    </Card>
  );
}

/** A bar as an item of a long list. */
export function BarCard({ bar }: { bar: Bar }): ReactElement {
  return (
    <Card title={bar.label} subtitle={bar.detail} onPress={bar.onPress}>
      <Row>
        <ProgressBar fraction={bar.fraction} />
        <Text variant="label" style={styles.figure}>
          {bar.figure}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // So that the bars of a list share one scale.
  figure: { minWidth: 48, textAlign: 'right' },
});

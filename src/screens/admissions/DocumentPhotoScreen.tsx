import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Button, RecordScreen, Row, ScreenFrame } from '../../components';
import { DocumentImage } from '../../components/admissions/DocumentImage';
import { colors } from '../../config/theme';
import {
  useApplication,
  useDocumentPhoto,
} from '../../hooks/admissions/useApplications';
import { usePhotoViewer } from '../../hooks/admissions/usePhotoViewer';

export function DocumentPhotoScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const viewer = usePhotoViewer();
  const docNumber = useApplication(id).data?.docNumber;
  const controls = (
    <Row align="stretch">
      <Button
        fill
        variant="outline"
        icon="rotate-right"
        label={t('admissions.photo.turn')}
        onPress={viewer.turn}
      />
      <Button
        fill
        variant="outline"
        icon="zoom-in"
        label={t('admissions.photo.zoom')}
        onPress={viewer.toggleZoom}
      />
    </Row>
  );

  return (
    <RecordScreen query={useDocumentPhoto(id)}>
      {uri => (
        <ScreenFrame context={docNumber} action={null} footer={controls}>
          <GestureDetector gesture={viewer.gesture}>
            <View style={styles.frame} onLayout={viewer.measure}>
              <Animated.View
                style={[
                  StyleSheet.absoluteFill,
                  styles.stage,
                  viewer.zoomStyle,
                ]}
              >
                <DocumentImage uri={uri} style={viewer.turnStyle} />
              </Animated.View>
            </View>
          </GestureDetector>
        </ScreenFrame>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  stage: { alignItems: 'center', justifyContent: 'center' },
});

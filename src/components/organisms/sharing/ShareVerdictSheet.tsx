import type { Tally } from '@tercet/domain/verdict';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharingControls } from '../../../types/sharing';
import { AppText } from '../../atoms/AppText';
import { AppButton } from '../../molecules/common/AppButton';
import { Sheet } from '../common/Sheet';
import { ShareLinkDetails } from './ShareLinkDetails';
import { VerdictPicture } from './VerdictPicture';

interface ShareVerdictSheetProps extends SharingControls {
  question: string;
  tally: Tally;
}

/** The ways to share, with the picture's preview as a second step of the same sheet. */
export function ShareVerdictSheet(props: ShareVerdictSheetProps): ReactElement {
  const { isVisible, shareLink, copyLink, revokeLink } = props;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const pictureRef = useRef<View>(null);

  function closeSheet(): void {
    setIsPreviewing(false);
    props.onClose();
  }

  if (isPreviewing) {
    const pictureButtons = (
      <View style={styles.buttonRow}>
        <AppButton
          label="Other ways"
          variant="secondary"
          onPress={() => setIsPreviewing(false)}
          style={styles.button}
        />
        <AppButton
          label="Share picture"
          isLoading={props.isSharingPicture}
          onPress={() => props.onSharePicture(pictureRef)}
          style={styles.button}
        />
      </View>
    );
    return (
      <Sheet isVisible={isVisible} title="Preview" onClose={closeSheet} footer={pictureButtons}>
        <VerdictPicture ref={pictureRef} question={props.question} tally={props.tally} />
        <AppText variant="small" color="secondaryText" align="center">
          A picture creates no link, and can’t be revoked.
        </AppText>
      </Sheet>
    );
  }

  const linkButtons = (
    <>
      <AppButton
        label="Share link"
        icon="share-outline"
        isLoading={shareLink.isPending}
        onPress={() => shareLink.run()}
      />
      <View style={styles.buttonRow}>
        <AppButton
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          isLoading={copyLink.isPending}
          onPress={() => copyLink.run()}
          style={styles.button}
        />
        <AppButton
          label="As a picture"
          icon="image-outline"
          variant="secondary"
          onPress={() => setIsPreviewing(true)}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <Sheet isVisible={isVisible} title="Share verdict" onClose={closeSheet} footer={linkButtons}>
      <ShareLinkDetails
        isOffline={props.isOffline}
        hasActiveLink={props.hasActiveLink}
        isRevoking={revokeLink.isPending}
        onRevoke={() => revokeLink.run()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%' },
});

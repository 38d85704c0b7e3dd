import { t } from '../../i18n';
import { pickPhoto, type Photo } from '../../platform/photo';
import { Avatar, Button, Column, Icon, makeStyles, Row, useToast } from '../../ui';

const SIZE = 88;

interface PhotoFieldProps {
  name: string;
  url: string | null;
  onPick: (photo: Photo) => unknown;
  onRemove: () => unknown;
}

export function PhotoField({ name, url, onPick, onRemove }: PhotoFieldProps) {
  const styles = useStyles();
  const toast = useToast();
  const choose = () =>
    pickPhoto().then(
      (photo) => photo && onPick(photo),
      () => toast(t('profile.unreadablePhoto'), 'error'),
    );
  return (
    <Row gap="lg">
      {name.trim() || url ? (
        <Avatar name={name} photoUrl={url} size={SIZE} />
      ) : (
        <Column align="center" justify="center" style={styles.blank}>
          <Icon name="person" size={36} color="outline" />
        </Column>
      )}
      <Column grow align="flex-start">
        <Button
          small
          variant="secondary"
          icon="camera"
          label={t(url ? 'profile.changePhoto' : 'profile.addPhoto')}
          onPress={choose}
        />
        {url ? (
          <Button small variant="quietDanger" label={t('profile.removePhoto')} onPress={onRemove} />
        ) : null}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  blank: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, backgroundColor: colors.sunken },
}));

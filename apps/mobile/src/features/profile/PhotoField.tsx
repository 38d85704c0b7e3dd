import { t } from '../../i18n';
import { pickPhoto, type Photo } from '../../platform/photo';
import { Avatar, Button, Column, Row, useToast } from '../../ui';

interface PhotoFieldProps {
  name: string;
  url: string | null;
  onPick: (photo: Photo) => unknown;
  onRemove: () => unknown;
}

export function PhotoField({ name, url, onPick, onRemove }: PhotoFieldProps) {
  const toast = useToast();
  const choose = () =>
    pickPhoto().then(
      (photo) => photo && onPick(photo),
      () => toast(t('profile.unreadablePhoto'), 'error'),
    );
  return (
    <Row gap="lg">
      <Avatar name={name} photoUrl={url} size={88} />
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

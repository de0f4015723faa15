import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Schemas } from '../../shared/api/types';
import { getUpdateIcon, useUpdateByline } from './presentation';

interface UpdateCardProps {
  update: Schemas['UpdateResponse'];
  badge?: ReactNode;
  /** A button beside the one that opens the link. */
  action?: ReactNode;
  onOpenLink: (link: Schemas['Link']) => void;
}

export function UpdateCard({ update, badge, action, onOpenLink }: UpdateCardProps) {
  const { t } = useTranslation();
  const byline = useUpdateByline(update);
  const { title, body, link } = update;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={getUpdateIcon(update)} />
        <Stack fill gap="xxs">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label" color="textMuted">
              {byline}
            </Text>
            {badge}
          </Row>
        </Stack>
      </Row>
      {body ? <Text selectable>{body}</Text> : null}
      {(link || action) && (
        <Row wrap>
          {link && (
            <Button
              variant="secondary"
              size="small"
              label={t(`updates.open.${link.type}`)}
              onPress={() => onOpenLink(link)}
            />
          )}
          {action}
        </Row>
      )}
    </Card>
  );
}

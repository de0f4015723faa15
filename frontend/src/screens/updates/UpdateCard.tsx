import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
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

/** An event only points to its item, so its whole card opens that. A post is read here. */
export function UpdateCard({ update, badge, action, onOpenLink }: UpdateCardProps) {
  const { t } = useTranslation();
  const byline = useUpdateByline(update);
  const { title, body, link, isPost } = update;
  const heading = { icon: getUpdateIcon(update), title, subtitle: byline, badge };

  if (link && !isPost) {
    return (
      <Card onPress={() => onOpenLink(link)}>
        <CardHeading {...heading} trailing={<Icon name="chevron-right" color="textMuted" />} />
        {body ? <Text variant="label">{body}</Text> : null}
      </Card>
    );
  }

  return (
    <Card>
      <CardHeading {...heading} />
      {body ? <Text selectable>{body}</Text> : null}
      {(link || action) && (
        <Row wrap justify={link ? 'space-between' : 'flex-end'}>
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

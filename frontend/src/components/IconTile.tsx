import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';
import { TONES, type Tone } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  return (
    <Tile tone={tone}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </Tile>
  );
}

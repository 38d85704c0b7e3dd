import { layOutRoundTable, tones, type Tone } from '@sdt/design';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { useTheme } from './theme';

export interface Diner {
  name: string;
  photoUrl: string | null;
}

const sides = { card: 76, control: 168, detail: 236 };

interface RoundTableProps {
  seats: number;
  /** Chairs beyond the known `diners` are filled with the tone's colour. */
  taken: number;
  /** The host first. */
  diners?: readonly Diner[];
  size?: keyof typeof sides;
  tone?: Tone;
  /** Written on the cloth: a number, and for the larger sizes a word under it. */
  figure?: number;
  caption?: string;
}

const circle = ({ x, y }: { x: number; y: number }, radius: number) =>
  ({
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: radius * 2,
    height: radius * 2,
    borderRadius: radius,
  }) as const;

/** A table from above, one chair a seat. It is a picture: say the count in words beside it. */
export function RoundTable(props: RoundTableProps) {
  const { seats, taken, diners = [], size = 'card', tone = 'accent', figure, caption } = props;
  const { colors } = useTheme();
  const { strong, soft } = tones[tone];
  const side = sides[size];
  const small = size === 'card';
  const { tableRadius, chairRadius, plateRadius, places } = layOutRoundTable(seats, side);
  const cloth = circle({ x: side / 2, y: side / 2 }, tableRadius);
  const fontSize = tableRadius * (small ? 0.9 : 0.52);
  const free = {
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderStyle: small ? 'solid' : 'dashed',
  } as const;
  const plate = { borderWidth: 1.5, borderColor: colors[strong], backgroundColor: colors.surface };

  return (
    <View aria-hidden style={{ width: side, height: side }}>
      <View style={[cloth, styles.centred, { backgroundColor: colors[soft] }]}>
        <Text
          variant="display"
          color={strong}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15 }}
        >
          {figure}
        </Text>
        {caption ? (
          <Text variant="caption" color={strong} allowFontScaling={false}>
            {caption}
          </Text>
        ) : null}
      </View>
      {!small &&
        places
          .slice(0, taken)
          .map((place, index) => (
            <View key={index} style={[circle(place.plate, plateRadius), plate]} />
          ))}
      {places.map(({ chair }, index) => {
        const diner = diners[index];
        const unknown = index < taken ? { backgroundColor: colors[strong] } : free;
        return (
          <View key={index} style={[circle(chair, chairRadius), !diner && unknown]}>
            {diner && <Avatar {...diner} size={chairRadius * 2} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });

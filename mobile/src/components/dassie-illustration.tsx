import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function DassieIllustration({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 240 240" aria-hidden>
      <Circle cx="172" cy="66" r="44" fill="#FFE3A1" />
      <Circle cx="172" cy="66" r="31" fill="#FFC64A" />
      <Path d="M24 218c0-22 16-36 44-36h104c28 0 44 14 44 36 0 6-4 10-10 10H34c-6 0-10-4-10-10z" fill="#AFC3E3" />
      <Path d="M34 196c8-9 19-14 34-14h104c15 0 26 5 34 14-26 8-146 8-172 0z" fill="#C8D8F0" />
      <Circle cx="73" cy="72" r="14" fill="#96683F" />
      <Circle cx="74" cy="73" r="7.5" fill="#F0C4A8" />
      <Circle cx="167" cy="72" r="14" fill="#96683F" />
      <Circle cx="166" cy="73" r="7.5" fill="#F0C4A8" />
      <Path
        d="M120 52c36 0 56 22 61 54 2 14 9 26 9 44 0 30-26 44-70 44s-70-14-70-44c0-18 7-30 9-44 5-32 25-54 61-54z"
        fill="#B98856"
      />
      <Path d="M111 54c0-7 4-11 8-13 0 4 1 6 3 8 2-3 5-5 9-5-2 3-2 6-1 10z" fill="#B98856" />
      <Path d="M120 146c24 0 40 14 40 30 0 12-16 18-40 18s-40-6-40-18c0-16 16-30 40-30z" fill="#F3DFC1" />
      <Ellipse cx="120" cy="120" rx="27" ry="20" fill="#F3DFC1" />
      <Ellipse cx="93" cy="83" rx="8" ry="4" fill="#E3C49B" transform="rotate(-14 93 83)" />
      <Ellipse cx="147" cy="83" rx="8" ry="4" fill="#E3C49B" transform="rotate(14 147 83)" />
      <Circle cx="94" cy="100" r="7.5" fill="#2B1D16" />
      <Circle cx="96.5" cy="97.5" r="2.5" fill="#fff" />
      <Circle cx="146" cy="100" r="7.5" fill="#2B1D16" />
      <Circle cx="148.5" cy="97.5" r="2.5" fill="#fff" />
      <Ellipse cx="78" cy="118" rx="9" ry="6" fill="#EE9A84" opacity=".7" />
      <Ellipse cx="162" cy="118" rx="9" ry="6" fill="#EE9A84" opacity=".7" />
      <Path d="M110 110c0-4 4-6 10-6s10 2 10 6c0 5-6 9-10 9s-10-4-10-9z" fill="#2B1D16" />
      <Path
        d="M120 118v4m-11 2c3 5 9 4 11-2 2 6 8 7 11 2"
        fill="none"
        stroke="#2B1D16"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M72 146c4 12 13 18 24 19M168 146c-4 12-13 18-24 19"
        fill="none"
        stroke="#96683F"
        strokeWidth="13"
        strokeLinecap="round"
      />
      <Ellipse cx="90" cy="192" rx="17" ry="8" fill="#7E5532" />
      <Ellipse cx="150" cy="192" rx="17" ry="8" fill="#7E5532" />
    </Svg>
  );
}

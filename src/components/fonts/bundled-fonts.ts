import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_600SemiBold } from '@expo-google-fonts/jetbrains-mono/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import type { FontSource } from 'expo-font';

type BundledFont = {
  id: string;
  name: string;
  description: string;
  regular: FontSource;
  bold: FontSource;
  sizeScale?: number;
};

/** Ids are stored in the database and in backups. */
export const BUNDLED_FONTS: BundledFont[] = [
  {
    id: 'outfit',
    name: 'Outfit',
    description: 'Clean and geometric',
    regular: Outfit_400Regular,
    bold: Outfit_600SemiBold,
  },
  { id: 'nunito', name: 'Nunito', description: 'Soft and rounded', regular: Nunito_500Medium, bold: Nunito_700Bold },
  { id: 'lora', name: 'Lora', description: 'A classic serif', regular: Lora_400Regular, bold: Lora_600SemiBold },
  {
    id: 'space-grotesk',
    name: 'Space Grotesk',
    description: 'Crisp and technical',
    regular: SpaceGrotesk_400Regular,
    bold: SpaceGrotesk_600SemiBold,
  },
  {
    id: 'jetbrains-mono',
    name: 'JetBrains Mono',
    description: 'Every letter the same width',
    regular: JetBrainsMono_400Regular,
    bold: JetBrainsMono_600SemiBold,
    sizeScale: 0.88,
  },
  {
    id: 'caveat',
    name: 'Caveat',
    description: 'Handwritten',
    regular: Caveat_600SemiBold,
    bold: Caveat_700Bold,
    sizeScale: 1.25,
  },
  {
    id: 'atkinson-hyperlegible',
    name: 'Atkinson Hyperlegible',
    description: 'Made for low vision',
    regular: AtkinsonHyperlegible_400Regular,
    bold: AtkinsonHyperlegible_700Bold,
  },
];

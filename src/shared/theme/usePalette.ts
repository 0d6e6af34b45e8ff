import { createContext, useContext } from 'react';
import { palettes, type Palette } from './tokens';

const PaletteContext = createContext<Palette>(palettes.light);

export const PaletteProvider = PaletteContext.Provider;

/** Colours for what takes no class: icons, drawings and native controls. */
export const usePalette = (): Palette => useContext(PaletteContext);

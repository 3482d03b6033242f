import type { Model } from '../blow';
import { endTemperature } from './heat-balance';
import { contentsOf, massBalance } from './mass-balance';
import { termsOf } from './terms';

/** A mass and heat balance from first principles. */
export const balance: Model = (charge) => {
  const contents = contentsOf(charge);
  return (o2Volume) => {
    const products = massBalance(contents, o2Volume);
    const celsius = endTemperature(contents, products);
    return {
      carbonPct: (100 * (contents.inventory.c - products.carbonBurnt)) / products.steel,
      celsius,
      slagTonnes: products.slag,
      terms: () => termsOf(contents, products, celsius),
    };
  };
};

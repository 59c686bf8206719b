import { searchKey } from '../text';

/** The commoner makes come first, since a site with no history is offered them in this order. */
const commonMakes =
  `Toyota, Volkswagen, Honda, Hyundai, Ford, Nissan, Kia, Chevrolet, Mercedes-Benz, BMW, Audi,
  Suzuki, Maruti Suzuki, Tesla, Renault, Peugeot, BYD, Mazda, Fiat, Tata, Mahindra, Škoda, Jeep, Subaru, Lexus,
  Volvo, Mitsubishi, Citroën, Opel, SEAT, MG, Dacia, Land Rover, Range Rover, Mini, Porsche, Geely, Chery, GMC,
  Ram, Dodge, Buick, Cadillac, Jaguar, Vauxhall, Cupra, Acura, Alfa Romeo, Aston Martin, Bentley, Changan,
  Chrysler, Daihatsu, Ferrari, Genesis, Haval, Infiniti, Isuzu, Lamborghini, Lincoln, Lucid, Maserati, McLaren,
  Perodua, Polestar, Proton, Rivian, Rolls-Royce, Smart, VinFast`.split(/,\s+/);

/** Returns a function that completes a make, offering first those that the site sees most. */
export function makeCompleter(seenMakes: readonly string[]) {
  const counts = new Map(commonMakes.map((make) => [make, 0]));
  for (const make of seenMakes) counts.set(make, (counts.get(make) ?? 0) + 1);

  const spellings = new Map<string, { key: string; name: string; count: number }>();
  for (const [name, count] of counts) {
    const key = searchKey(name);
    const first = spellings.get(key) ?? { key, name, count: 0 };
    spellings.set(key, { ...first, count: first.count + count });
  }
  const makes = [...spellings.values()].sort((a, b) => b.count - a.count);

  return (typed: string, limit = 3) => {
    const start = searchKey(typed);
    const names = start ? makes.filter(({ key }) => key.startsWith(start)).map(({ name }) => name) : [];
    return names.includes(typed) ? [] : names.slice(0, limit);
  };
}

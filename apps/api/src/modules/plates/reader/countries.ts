/**
 * The plates of each country's cars, grouped with the countries whose cars visit it. L is a letter, D a digit and X
 * either; one in lower case may be missing. Rare layouts follow a semicolon.
 */
export const regions: Record<string, string>[] = [
  {
    AT: 'LlDDdddLll',
    BE: 'dLLLDDD',
    BG: 'LlDDDDLL',
    CH: 'LLDDDddd',
    CZ: 'DLXDDDD LLLDDDD',
    DE: 'LLlllDDdd',
    DK: 'LLDDDDD',
    EE: 'DDDLLL',
    ES: 'DDDDLLL LlDDDDLL',
    FI: 'LLlDDd',
    FR: 'LLDDDLL',
    GB: 'LLDDLLL LDddLLL LLLDDDD',
    GR: 'LLLDDDD',
    HR: 'LLDDDdLl',
    HU: 'LLLlDDD',
    IE: 'DDdLlDDdddd',
    IT: 'LLDDDLL',
    LT: 'LLLDDD',
    LU: 'LLDDDD',
    LV: 'LLDDDd',
    NL: 'DDLLLD DLLLDD LLDDDL LDDDLL LLLDDL DDLLLL',
    NO: 'LLDDDDD',
    PL: 'LLDDDXX LLLXXXXx',
    PT: 'LLDDLL DDLLDD DDDDLL',
    RO: 'LlDDdLLL',
    RS: 'LLDDDdLL',
    RU: 'LDDDLLDDd',
    SE: 'LLLDDX',
    SI: 'LLXXXXX',
    SK: 'LLDDDLL',
    TR: 'DDLllDDdd',
    UA: 'LLDDDDLL',
  },
  {
    CA: 'LLLlDDD LLLDDDD LDDLLL DDDLLL LLDDDL; XXXXXxx',
    MX: 'LLLDDDX LDDLLL DDDLLL',
    US: 'dDDDLLL DLLLDDd LLLDDDd LLLLDD LLDDDDD LDDDDDD LDDLLL LLDLDL DLXDDDD DDDDDLD; XXXXXxx',
  },
  {
    AR: 'LLDDDLL LLLDDD',
    BO: 'DDDdLLL',
    BR: 'LLLDXDD',
    CL: 'LLLLDD LLDDDD',
    CO: 'LLLDDD',
    EC: 'LLLDDDd',
    PE: 'LXXDDD',
    PY: 'LLLlDDD',
    UY: 'LLLDDDD',
  },
  { CR: 'LLLDDD DDDDDD', GT: 'LDDDLLL', HN: 'LLLDDDD', PA: 'LLDDDD DDDDDD' },
  { IN: 'LLDDLlDDDD LLDLLlDDDD; LLDdlllDDDD LLDDLlDDD DDLLDDDDLl' },
  { ID: 'LlDDddLll', MY: 'LLlDDddl', SG: 'LLLDDddL' },
  { AE: 'llDDDDd', SA: 'DDDdLLL' },
  { AU: 'LLLDDD DDDLLX LLDDLL LLLDDL DLLDLL DLLLDDD LDDDLLL; XXXXXxx' },
  { KE: 'LLLDDDL' },
  { NG: 'LLLDDDLL' },
  { NZ: 'LLLDDd LLDDDD' },
  { PH: 'LLLDDDd' },
  { PK: 'LLlDDDd' },
  { VN: 'DDLDDDDd' },
  { ZA: 'LLDDLLLL LLLDDDLL LLDDDDDd' },
];

const indianStates =
  'A[NPRS]|BR|C[GH]|D[DLN]|G[AJ]|H[PR]|J[HK]|K[AL]|L[AD]|M[HLNPZ]|NL|O[DR]|P[BY]|RJ|SK|T[GNRS]|U[AKP]|WB';

/** What a country's plates hardly ever hold, though it may fit a layout. A plate's first characters are tested too. */
export const oddities: Record<string, RegExp> = {
  // A start that is neither a state nor a year and BH; a one-digit district outside Delhi; I or O in the series.
  IN: new RegExp(String.raw`^(?!.?$|\d\d(B?$|BH)|${indianStates})|^(?!DL)..\d\D|..[IO]`),
  US: /(^|\d)[IO]\d/,
};

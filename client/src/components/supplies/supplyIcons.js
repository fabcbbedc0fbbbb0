import { normalizeForSearch } from "../../utils/text";

// Feather has no household goods, so each keyword takes the nearest symbol.
const ICON_PATTERNS = [
  [/toilet|higienico/, "disc"],
  [/towel|toalha|napkin|guardanapo/, "layers"],
  [/trash|garbage|lixo/, "trash-2"],
  [/laundry|roupa/, "refresh-cw"],
  [/soap|sabao|sabonete|detergent|shampoo|xampu|condi/, "droplet"],
  [/sponge|esponja/, "square"],
  [/coffee|cafe|\btea\b|\bcha\b/, "coffee"],
  [/bulb|lampada/, "sun"],
  [/batter|pilha/, "battery"],
  [/cleaner|spray|multiuso|limpa/, "wind"],
];

export const findSupplyIcon = (item) =>
  ICON_PATTERNS.find(([pattern]) => pattern.test(normalizeForSearch(item)))?.[1] ?? "package";

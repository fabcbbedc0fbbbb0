/** Groups `items` by `getKey`, in order of first appearance. */
export const groupItems = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, { key, items: [] });
    groups.get(key).items.push(item);
  }
  return [...groups.values()];
};

export const updateById = (items, id, changes) =>
  items.map((item) => (item.id === id ? { ...item, ...changes } : item));

export const removeById = (items, id) => items.filter((item) => item.id !== id);

/** Merges `newItem` into the item with its id, or appends it. */
export const upsertById = (items, newItem) =>
  items.some((item) => item.id === newItem.id)
    ? updateById(items, newItem.id, newItem)
    : [...items, newItem];

/** Adds `value` to `values`, or removes it when present. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

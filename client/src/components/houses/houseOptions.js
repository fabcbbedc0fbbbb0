export const buildHouseOptions = (houses) =>
  houses.map(({ id, name }) => ({ value: id, label: name }));

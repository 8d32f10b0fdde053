export const converter = {
  amountIn: name => `Amount in ${name}`,
  resultIn: name => `In ${name}`,
  clear: 'Clear amount',
  rate: ({from, to}, rate) => `1 ${from} = ${rate} ${to}`,
};

export const pairPicker = {
  title: 'Currencies',
  open: ({from, to}) => `${from} to ${to}, change currencies`,
  swap: 'Swap currencies',
  side: 'Currency to change',
  from: code => `From ${code}`,
  to: code => `To ${code}`,
  favorites: 'Favorites',
  all: 'All currencies',
};

// Each character is a key of the sprite palette, and "." is transparent.
// prettier-ignore
export const APP_ICON_SPRITE = [
  '...........krrrrr......',
  '...........krrrr.......',
  '...........krrrrr......',
  '...........k...........',
  '...........k...........',
  '...........w...........',
  '..........wwc..........',
  '.........wwwcc.........',
  '........wwwwccc........',
  '........wwwwwcc........',
  '.......pwpwwpcPP.......',
  '......pppppppPPPP......',
  '......pppppyyPPPP......',
  '.....pppppppyyyPPP.....',
  '....ppppppppppyyPPP....',
  '....ppppppyyyyyyPPP....',
  '...pppppyyyypppPPPPP...',
  '..pppppyyyppppppPPPPP..',
  '.pppppppyyyyyppppPPPPP.',
  'ppppppppppyyyyyppPPPPPP',
];

import { createHeardWords } from '@/test/heard-words';

import { scoreLine } from './score-line';

function isSpokenForm(writtenText: string, spokenText: string): boolean {
  return scoreLine(spokenText, createHeardWords(writtenText)).score === 100;
}

describe('cardinals', () => {
  it.each([
    ['0', 'zéro'],
    ['1', 'un'],
    ['1', 'une'],
    ['21', 'vingt et un'],
    ['21', 'vingt-et-une'],
    ['71', 'soixante et onze'],
    ['80', 'quatre-vingts'],
    ['80', 'quatre-vingt'],
    ['81', 'quatre-vingt-une'],
    ['200', 'deux cents'],
    ['200', 'deux cent'],
    ['201', 'deux-cent-un'],
    ['1500', 'mille cinq cents'],
    ['1 500', 'quinze cents'],
    ['1984', 'dix-neuf cent quatre-vingt-quatre'],
    ['1100', 'onze cents'],
    ['2025', 'deux mille vingt-cinq'],
    ['80 000', 'quatre-vingt mille'],
    ['45\u202f000', 'quarante-cinq mille'],
    ['45.000', 'quarante-cinq mille'],
    ['2 500 000', 'deux millions cinq cent mille'],
    ['3 milliards', 'trois milliards'],
    ['-5', 'moins cinq'],
    ['XIV', 'quatorze'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('decimals and fractions', () => {
  it.each([
    ['3,14', 'trois virgule quatorze'],
    ['3,14', 'trois virgule un quatre'],
    ['2.05', 'deux virgule zéro cinq'],
    ['2,50', 'deux virgule cinq'],
    ['2,5', 'deux et demi'],
    ['1/2', 'un demi'],
    ['½ h', 'une demi-heure'],
    ['3/4', 'trois quarts'],
    ['2/5', 'deux cinquièmes'],
    ['15/20', 'quinze sur vingt'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('ordinals', () => {
  it.each([
    ['1er', 'premier'],
    ['1ᵉʳ', 'premier'],
    ['1re', 'première'],
    ['1ère', 'première'],
    ['1ers', 'premiers'],
    ['2e', 'deuxième'],
    ['2ème', 'deuxième'],
    ['2EME', 'deuxième'],
    ['2nd', 'second'],
    ['2nde', 'seconde'],
    ['5ième', 'cinquième'],
    ['3 ème', 'troisième'],
    ['21e', 'vingt et unième'],
    ['80e', 'quatre-vingtième'],
    ['1 000e', 'millième'],
    ['XIXe', 'dix-neuvième'],
    ['Ier', 'premier'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('times', () => {
  it.each([
    ['1h', 'une heure'],
    ['21 h', 'vingt et une heures'],
    ['08:00', 'huit heures'],
    ['8h05', 'huit heures cinq'],
    ['8h05', 'huit heures zéro cinq'],
    ['2h30', 'deux heures trente minutes'],
    ['8h15', 'huit heures et quart'],
    ['8 h 30', 'huit heures et demie'],
    ['8 heures 30', 'huit heures et demie'],
    ['7h45', 'huit heures moins le quart'],
    ['7h45', 'sept heures trois quarts'],
    ['7h40', 'huit heures moins vingt'],
    ['8h moins le quart', 'huit heures moins le quart'],
    ['12h', 'midi'],
    ['12h', 'douze heures'],
    ['12h30', 'midi et demi'],
    ['11h50', 'midi moins dix'],
    ['12h45', 'une heure moins le quart'],
    ['0h', 'minuit'],
    ['00:15', 'minuit et quart'],
    ['23h55', 'minuit moins cinq'],
    ['9h-12h', 'neuf heures à midi'],
    ['24h/24', 'vingt-quatre heures sur vingt-quatre'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('dates', () => {
  it.each([
    ['1 mai', 'premier mai'],
    ['01/05', 'premier mai'],
    ['14/07/1989', 'quatorze juillet mille neuf cent quatre-vingt-neuf'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('amounts', () => {
  it.each([
    ['1 €', 'un euro'],
    ['12,50 €', 'douze euros cinquante'],
    ['12,5€', 'douze euros cinquante'],
    ['12,50 euros', 'douze euros et cinquante centimes'],
    ['12€50', 'douze euros cinquante'],
    ['12,05 €', 'douze euros cinq'],
    ['12,00 €', 'douze euros'],
    ['0,80 €', 'quatre-vingts centimes'],
    ['1 250,99 €', 'mille deux cent cinquante euros quatre-vingt-dix-neuf'],
    ['$20', 'vingt dollars'],
    ['45k€', 'quarante-cinq mille euros'],
    ['45 K', 'quarante-cinq mille'],
    ['2,5 k€', 'deux mille cinq cents euros'],
    ['2 M€', 'deux millions d’euros'],
    ['2 000 000 €', 'deux millions d’euros'],
    ['1,5 million', 'un million et demi'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('units', () => {
  it.each([
    ['20 %', 'vingt pour cent'],
    ['2,5%', 'deux virgule cinq pour cent'],
    ['3 kg', 'trois kilos'],
    ['1,5 kg', 'un kilo et demi'],
    ['0,5 L', 'un demi-litre'],
    ['500g', 'cinq cents grammes'],
    ['1,80 m', 'un mètre quatre-vingts'],
    ['1m80', 'un mètre quatre-vingts'],
    ['1m20', 'un mètre vingt'],
    ['10 km', 'dix kilomètres'],
    ['50 km/h', 'cinquante kilomètres-heure'],
    ['35 m²', 'trente-cinq mètres carrés'],
    ['20°', 'vingt degrés'],
    ['-3 °C', 'moins trois degrés'],
    ['10 min', 'dix minutes'],
    ['2,5 ans', 'deux ans et demi'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('digit groups', () => {
  it.each([
    ['06 12 34 56 78', 'zéro six douze trente-quatre cinquante-six soixante-dix-huit'],
    ['06.12.34.56.78', 'zéro six douze trente-quatre cinquante-six soixante-dix-huit'],
    ['0612340078', 'zéro six douze trente-quatre zéro zéro soixante-dix-huit'],
    ['0 800', 'zéro huit cents'],
    ['214', 'deux un quatre'],
    ['B12', 'B douze'],
    ['75011', 'soixante-quinze zéro onze'],
    ['2 3', 'deux, trois'],
    ['100 200', 'cent, deux cents'],
    ['2020 300', 'deux mille vingt, trois cents'],
    ['2 000 3 000', 'deux mille, trois mille'],
    ['100 000 200 000', 'cent mille, deux cent mille'],
    ['12 14h', 'douze, quatorze heures'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('abbreviations', () => {
  it.each([
    ['M. Martin', 'monsieur Martin'],
    ['Mlle', 'mademoiselle'],
    ['Dr', 'docteur'],
    ['n° 5', 'numéro cinq'],
    ['RDV', 'rendez-vous'],
    ['svp', 's’il vous plaît'],
    ['St-Denis', 'Saint-Denis'],
  ])('reads "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(true);
  });
});

describe('different values', () => {
  it.each([
    ['22', 'deux'],
    ['17', 'dix'],
    ['80', 'vingt'],
    ['200', 'cent'],
    ['2 500', 'deux'],
    ['45 000', 'quarante-cinq'],
    ['2,5', 'deux'],
    ['2,5', 'vingt-cinq'],
    ['20,5', 'vingt-cinq'],
    ['60', 'soixante-dix'],
    ['3', 'troisième'],
    ['3e', 'trois'],
    ['1er', 'première'],
    ['1re', 'premier'],
    ['2nd', 'seconde'],
    ['14h30', 'quatorze heures'],
    ['14h30', 'deux heures et demie'],
    ['8h15', 'huit heures et demie'],
    ['8h45', 'huit heures moins le quart'],
    ['12h', 'minuit'],
    ['12,05 €', 'douze euros cinquante'],
    ['12,5 €', 'douze euros cinq'],
    ['12,50 €', 'douze euros'],
    ['1,50 €', 'cinquante centimes'],
    ['5 $', 'cinq euros'],
    ['3 km', 'trois kilos'],
    ['35 m²', 'trente-cinq mètres'],
    ['M.', 'madame'],
    ['vie', 'sixième'],
  ])('does not read "%s" as "%s"', (writtenText, spokenText) => {
    expect(isSpokenForm(writtenText, spokenText)).toBe(false);
  });
});

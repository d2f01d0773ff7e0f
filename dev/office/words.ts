const words = (text: string) => text.trim().split(/\s*[,\n]\s*/);

export const FIRST_NAMES = words(`
  Amelia, Oliver, Isla, Harry, Sofia, Leo, Maya, Arthur, Zara, Oscar, Freya, Idris, Chloé, José
  Łukasz, Mei, Hannah, Yusuf, Grace, Mateo, Aisha, Finn, Ingrid, Kwame, Rosa, Daniel, Niamh, Arjun
  Ellen, Marcus, Leila, Hugo, Bethan, Samir, Clara, Owen, Farah, Jonas, Ruth, Theo, Anya`);

export const LAST_NAMES = words(`
  Bennett, Okafor, Hughes, Patel, Kowalski, Marsh, Álvarez, Chen, Doyle, Weiß, Hassan, Lindqvist
  Turner, Mensah, Rossi, Clarke, Nguyen, O'Brien, Yılmaz, Foster, Singh, Moreau, Walsh, Ibrahim
  Novak, Pearce, Costa, Llewellyn, Sato, Barker, Khan, Fraser, Petrova, Holt, Silva, Ward, Ashby`);

export const AREAS = words(`
  Clifton, Redland, Southville, Bedminster, Bishopston, Harbourside, Easton, Cotham, Totterdown
  Henleaze, Montpelier, St Andrews`);

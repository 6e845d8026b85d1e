/**
 * `label` names a fact. A yes-or-no fact also has `yes` and `no`, and a choice has its options:
 * each reads alone, on a card or a chip. A `hint` explains a fact, and a number with a word for
 * `zero` gets a chip of that word in the filters.
 */
// prettier-ignore
export default {
  isApartments: { label: 'Legal status', yes: 'Apartments', no: 'No apartments', hint: 'Legally non-residential' },
  isAuction: { label: 'Kind of sale', yes: 'Auction', no: 'No auctions', hint: 'The price is an opening bid' },
  vatExcluded: { label: 'VAT', yes: 'Plus VAT', no: 'No VAT on top', hint: 'VAT is paid on top of this price' },
  shareFraction: { label: 'Share', hint: 'Such as 1/4' },
  wholeAreaM2: { label: 'Whole area' },
  kitchenM2: { label: 'Kitchen' },
  livingM2: { label: 'Living area' },
  ceilingM: { label: 'Ceilings' },
  repair: { label: 'Repair', none: 'No repair', cosmetic: 'Cosmetic repair', euro: 'Euro repair', designer: 'Designer repair' },
  bathroom: { label: 'Bathroom', combined: 'Combined bathroom', separate: 'Separate bathroom', several: 'Several bathrooms' },
  hasBalcony: { label: 'Balcony or loggia', yes: 'Balcony', no: 'No balcony' },
  furnished: { label: 'Furniture', yes: 'Furnished', no: 'Unfurnished' },
  complex: { label: 'Complex' },
  completionYear: { label: 'Completion' },
  completionQuarter: { label: 'Completion quarter', hint: 'From 1 to 4' },
  officeClass: { label: 'Class', hint: 'Such as A or B+' },
  yearBuilt: { label: 'Year built' },
  material: { label: 'Walls', panel: 'Panel', brick: 'Brick', monolith: 'Monolith', block: 'Block', wood: 'Wood' },
  hasLift: { label: 'Lift', yes: 'Lift', no: 'No lift' },
  hasParking: { label: 'Parking', yes: 'Parking', no: 'No parking' },
  highway: { label: 'Highway' },
  mkadKm: { label: 'From MKAD' },
  landStatus: { label: 'Land status', hint: 'Such as ИЖС or СНТ' },
  hasGas: { label: 'Gas', yes: 'Gas', no: 'No gas' },
  hasWater: { label: 'Water', yes: 'Water', no: 'No water' },
  hasElectricity: { label: 'Electricity', yes: 'Electricity', no: 'No electricity' },
  hasSewer: { label: 'Sewer', yes: 'Sewer', no: 'No sewer' },
  mortgageAllowed: { label: 'Mortgage', yes: 'Mortgage possible', no: 'No mortgage' },
  feePct: { label: 'Fee', zero: 'No fee' },
  deposit: { label: 'Deposit', zero: 'No deposit' },
  utilitiesIncluded: { label: 'Utilities included', yes: 'Utilities included', no: 'Utilities extra' },
  shortTerm: { label: 'Short let', yes: 'For a few months', no: 'Long let' },
  hasWasher: { label: 'Washing machine', yes: 'Washing machine', no: 'No washing machine' },
  petsAllowed: { label: 'Pets allowed', yes: 'Pets allowed', no: 'No pets' },
  childrenAllowed: { label: 'Children allowed', yes: 'Children allowed', no: 'No children' },
};

import { iso } from '../catalogue/support.ts';

/** A YRL feed of one flat, which dates itself on that day. */
export const yrlFeed = (day, price, id = 0) => `<realty-feed>
  <generation-date>${iso(day)}</generation-date>
  <offer internal-id="${id}">
    <type>продажа</type><category>квартира</category>
    <location><locality-name>Москва</locality-name><address>Лесная улица, ${id + 1}</address></location>
    <price><value>${price}</value><currency>RUB</currency></price>
    <area><value>54</value><unit>кв. м</unit></area>
  </offer>
</realty-feed>`;

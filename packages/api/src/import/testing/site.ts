import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export const TART = {
  "@context": "https://schema.org",
  "@type": "Recipe",
  name: "Plum tart",
  description: "Plums on a short base.",
  recipeYield: "6",
  recipeIngredient: ["200 g flour", "100 g butter", "6 plums", "2 tbsp apricot jam"],
  recipeInstructions: [
    {
      "@type": "HowToSection",
      name: "Base",
      itemListElement: [
        { "@type": "HowToStep", text: "Rub the butter into the flour in a mixing bowl." },
        { "@type": "HowToStep", text: "Press into a tart tin, add the plums and bake for 35 min." },
      ],
    },
    {
      "@type": "HowToSection",
      name: "Glaze",
      itemListElement: [
        { "@type": "HowToStep", text: "Warm the apricot jam in a saucepan." },
        { "@type": "HowToStep", text: "Brush it over the plums." },
      ],
    },
  ],
};

export const jsonLd = (data: unknown) =>
  `<script type="application/ld+json">${JSON.stringify(data).replaceAll("<", "\\u003c")}</script>`;

export const TART_PAGE = `<!doctype html><html><head>${jsonLd(TART)}</head><body><h1>My blog</h1></body></html>`;

/** A web site on loopback, which records the paths that it is asked for. */
export const startSite = async (listener: RequestListener) => {
  const asked: string[] = [];
  const server = createServer((request, response) => {
    asked.push(request.url ?? "");
    response.setHeader("Content-Type", "text/html");
    listener(request, response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    asked,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
};

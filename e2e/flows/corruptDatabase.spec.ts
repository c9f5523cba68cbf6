import { damageDatabase } from "../support/database";
import { expect, test } from "../support/fixtures";

const DAMAGE_OFFSETS = { header: 0, "second page": 4096 };

async function launchWithDamage(app, offset) {
  await app.pressKeys("42=");
  await damageDatabase(app.page, offset);
  await app.page.goto("/");
}

for (const [part, offset] of Object.entries(DAMAGE_OFFSETS)) {
  test(`a reset replaces a database with a damaged ${part}`, async ({ app, page }) => {
    await launchWithDamage(app, offset);
    await expect(page.getByText(app.t("failure.corrupt"))).toBeVisible();

    await app.tapButton("failure.reset");
    await app.finishDialog("common.delete");
    await app.pressKeys("7=");
    await app.restart();

    await app.expectLines(["Line 1, 7"]);
  });
}

test("Try again and a canceled reset keep the damaged database", async ({ app, page }) => {
  await launchWithDamage(app, DAMAGE_OFFSETS.header);

  await app.tapButton("common.tryAgain");
  await app.tapButton("failure.reset");
  await app.finishDialog("common.cancel");
  await app.restart();

  await expect(page.getByText(app.t("failure.corrupt"))).toBeVisible();
});

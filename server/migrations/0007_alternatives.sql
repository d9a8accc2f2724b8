-- Open Food Facts often lists these last, though they say how a product is sold or sweetened and not what it is.
CREATE FUNCTION "specific_category"(categories jsonb) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
	SELECT (categories - ARRAY[
		'en:groceries', 'en:canned-foods', 'en:dried-products', 'en:fresh-foods', 'en:frozen-foods',
		'en:refrigerated-foods', 'en:festive-foods', 'en:plant-based-foods', 'en:plant-based-foods-and-beverages',
		'en:non-alcoholic-beverages', 'en:sweetened-beverages', 'en:unsweetened-beverages',
		'en:artificially-sweetened-beverages', 'en:specific-products', 'en:products-for-specific-diets',
		'en:products-without-gluten']) ->> -1
$$;
--> statement-breakpoint
CREATE INDEX "products_by_category_and_grade" ON "products" (
	specific_category(product_facts("products") -> 'categories'),
	(product_facts("products") ->> 'nutriScore'),
	(product_facts("products") -> 'popularity') DESC NULLS LAST,
	"barcode"
) WHERE product_facts("products") ->> 'nutriScore' IN ('A', 'B', 'C', 'D', 'E');

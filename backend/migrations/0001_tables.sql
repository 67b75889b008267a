CREATE SEQUENCE "public"."ledger_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "addresses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"text" text NOT NULL,
	"notes" text
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "api_keys_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"provider_id" uuid,
	"key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "operator_actions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"api_key_id" uuid NOT NULL,
	"method" text NOT NULL,
	"path" text NOT NULL,
	"target_id" uuid,
	"reason" text,
	"outcome" text DEFAULT 'unknown' NOT NULL,
	"result_id" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "revocations" (
	"credential_id" uuid PRIMARY KEY NOT NULL,
	"revoked_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"scope_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "catalog_items_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"provider_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"price" integer NOT NULL,
	"stock" integer,
	"category" text,
	"description" text,
	"option_groups" jsonb NOT NULL,
	"image_id" uuid,
	"category_key" text NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "catalog_items_stock" CHECK (stock >= 0)
);
--> statement-breakpoint
CREATE TABLE "map_revisions" (
	"dataset" text PRIMARY KEY NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_id" text,
	"is_curated" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"locality" text,
	"island" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "places_sourceId_unique" UNIQUE("source_id")
);
--> statement-breakpoint
CREATE TABLE "road_segments" (
	"id" integer PRIMARY KEY NOT NULL,
	"road_class" text NOT NULL,
	"is_one_way" boolean NOT NULL,
	"coordinates" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"owner_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text,
	"result" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_owner_id_key_pk" PRIMARY KEY("owner_id","key")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"sequence" bigint PRIMARY KEY DEFAULT nextval('ledger_sequence') NOT NULL,
	"transaction_id" uuid NOT NULL,
	"account" text NOT NULL,
	"owner_id" uuid,
	"amount" bigint NOT NULL,
	"balance_after" bigint,
	CONSTRAINT "ledger_entries_not_zero" CHECK ("ledger_entries"."amount" <> 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_key" text NOT NULL,
	"reason" text NOT NULL,
	"order_id" uuid,
	"bank_transfer_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ledger_transactions_business_key_unique" UNIQUE("business_key")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"amount_due" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_not_negative" CHECK ("wallets"."balance" >= 0 AND "wallets"."amount_due" >= 0)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_status_history" (
	"order_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"actor" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "order_status_history_order_id_version_pk" PRIMARY KEY("order_id","version")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 100001 CACHE 1),
	"number" text GENERATED ALWAYS AS (sequence::text) STORED NOT NULL,
	"user_id" uuid NOT NULL,
	"service" text NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"title" text NOT NULL,
	"image_id" uuid,
	"provider_id" uuid,
	"courier_id" uuid,
	"busy_driver_id" uuid GENERATED ALWAYS AS (CASE
      WHEN ended_at IS NOT NULL THEN NULL
      WHEN status = 'on_the_way' AND parcel->>'scope' = 'regional' THEN NULL
      WHEN service IN ('taxi', 'parcel') THEN provider_id
      ELSE courier_id END) STORED,
	"declined_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"pickup" jsonb,
	"dropoff" jsonb NOT NULL,
	"distance_km" double precision,
	"minutes" integer,
	"ride_class" text,
	"parcel" jsonb,
	"offer_id" uuid,
	"slot_start" timestamp(3) with time zone,
	"slot_end" timestamp(3) with time zone,
	"items" jsonb NOT NULL,
	"price_lines" jsonb NOT NULL,
	"subtotal" integer NOT NULL,
	"delivery_fee" integer NOT NULL,
	"discount" integer NOT NULL,
	"total" integer NOT NULL,
	"coupon_code" text,
	"payment_method" text NOT NULL,
	"payment_status" text NOT NULL,
	"refunded_amount" integer DEFAULT 0 NOT NULL,
	"cancel_fee" integer DEFAULT 0 NOT NULL,
	"refunded_fee" integer DEFAULT 0 NOT NULL,
	"cancel_cause" text,
	"end_reason" text,
	"rating" integer,
	"last_ping" jsonb,
	"arrival_at" timestamp(3) with time zone,
	"is_arrival_stated" boolean DEFAULT false NOT NULL,
	"is_nearby_notified" boolean DEFAULT false NOT NULL,
	"expected_delivery_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"accepted_at" timestamp(3) with time zone,
	"completed_at" timestamp(3) with time zone,
	"ended_at" timestamp(3) with time zone,
	CONSTRAINT "orders_sequence_unique" UNIQUE("sequence"),
	CONSTRAINT "orders_total" CHECK (total = subtotal - discount + delivery_fee AND discount BETWEEN 0 AND subtotal),
	CONSTRAINT "orders_refunds" CHECK (refunded_amount BETWEEN 0 AND total AND refunded_fee BETWEEN 0 AND cancel_fee)
);
--> statement-breakpoint
CREATE TABLE "bank_transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint DEFAULT nextval('ledger_sequence') NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"reference" text NOT NULL,
	"amount" integer NOT NULL,
	"received_amount" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"slip_photo_id" uuid,
	"rejection_reason" text,
	"expires_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "bank_transfers_order_unique" UNIQUE("order_id"),
	CONSTRAINT "bank_transfers_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "coupon_uses" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"code" text PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coupons_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid,
	"kind" text NOT NULL,
	"value" integer NOT NULL,
	"min_subtotal" integer DEFAULT 0 NOT NULL,
	"services" text[] NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"uses_per_user" integer DEFAULT 1 NOT NULL,
	"max_uses" integer,
	"max_discount" integer,
	"is_public" boolean DEFAULT false NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "coupons_percent_range" CHECK ("coupons"."kind" <> 'percent' OR "coupons"."value" <= 100)
);
--> statement-breakpoint
CREATE TABLE "loyalty_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loyalty_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid,
	"order_number" text,
	"reason" text NOT NULL,
	"points" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_coupons" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "saved_coupons_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "providers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"name" text NOT NULL,
	"description" text,
	"phone" text,
	"image_id" uuid,
	"is_open" boolean DEFAULT false NOT NULL,
	"opening_hours" jsonb,
	"lat" double precision,
	"lng" double precision,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"vehicle" text,
	"plate" text,
	"ride_class" text DEFAULT 'standard' NOT NULL,
	"cuisines" text[] DEFAULT '{}' NOT NULL,
	"preparation_minutes" integer DEFAULT 20 NOT NULL,
	"shipping_fee" integer DEFAULT 0 NOT NULL,
	"shipping_days" integer DEFAULT 2 NOT NULL,
	"min_shipping_days" integer,
	"is_overseas" boolean DEFAULT false NOT NULL,
	CONSTRAINT "providers_shipping_days_ordered" CHECK ("providers"."min_shipping_days" <= "providers"."shipping_days")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_deposits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_deposits_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bank_transaction_id" text NOT NULL,
	"reference" text NOT NULL,
	"amount" integer NOT NULL,
	"status" text DEFAULT 'unmatched' NOT NULL,
	"bank_transfer_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_returns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "order_returns_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"items" jsonb NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"paid_amount" integer,
	"rejection_reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "order_returns_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"provider_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "service_offers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"provider_id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"description" text,
	"inclusions" text[] DEFAULT '{}' NOT NULL,
	"image_id" uuid,
	"price_type" text NOT NULL,
	"price" integer NOT NULL,
	"estimated_hours" double precision DEFAULT 1 NOT NULL,
	"slot_minutes" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "service_offers_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tickets_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"issue" text NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"refund_requested" boolean NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"messages" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "tickets_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid NOT NULL,
	"size" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "images_id_size_pk" PRIMARY KEY("id","size")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"method" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"password_hash" text,
	CONSTRAINT "identities_primary_key" PRIMARY KEY("method","subject")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "users_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"language" text DEFAULT 'en' NOT NULL,
	"loyalty_points" integer DEFAULT 0 NOT NULL,
	"push_id" text,
	"deleted_requested_at" timestamp(3) with time zone,
	"erased_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_items" ADD CONSTRAINT "catalog_items_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_transaction_id_ledger_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."ledger_transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_status_history" ADD CONSTRAINT "order_status_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_courier_id_providers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transfers" ADD CONSTRAINT "bank_transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_uses" ADD CONSTRAINT "coupon_uses_code_coupons_code_fk" FOREIGN KEY ("code") REFERENCES "public"."coupons"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupon_uses" ADD CONSTRAINT "coupon_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coupons" ADD CONSTRAINT "coupons_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_coupons" ADD CONSTRAINT "saved_coupons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_coupons" ADD CONSTRAINT "saved_coupons_code_coupons_code_fk" FOREIGN KEY ("code") REFERENCES "public"."coupons"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_deposits" ADD CONSTRAINT "bank_deposits_bank_transfer_id_bank_transfers_id_fk" FOREIGN KEY ("bank_transfer_id") REFERENCES "public"."bank_transfers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_returns" ADD CONSTRAINT "order_returns_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_offers" ADD CONSTRAINT "service_offers_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "addresses_user_index" ON "addresses" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "operator_actions_sequence_index" ON "operator_actions" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "operator_actions_target_index" ON "operator_actions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "revocations_time_index" ON "revocations" USING btree ("revoked_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "catalog_items_provider_index" ON "catalog_items" USING btree ("provider_id","sequence");--> statement-breakpoint
CREATE INDEX "catalog_items_product_index" ON "catalog_items" USING btree ("sequence") WHERE active AND kind = 'product';--> statement-breakpoint
CREATE INDEX "catalog_items_category_index" ON "catalog_items" USING btree ("category_key","sequence") WHERE active AND kind = 'product';--> statement-breakpoint
CREATE INDEX "catalog_items_product_search_index" ON "catalog_items" USING gin ("search_vector") WITH (fastupdate=false) WHERE active AND kind = 'product';--> statement-breakpoint
CREATE INDEX "catalog_items_dish_search_index" ON "catalog_items" USING gin ("search_vector") WITH (fastupdate=false) WHERE active AND kind = 'dish';--> statement-breakpoint
CREATE INDEX "ledger_entries_account_index" ON "ledger_entries" USING btree ("owner_id","account","sequence");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "orders_user_index" ON "orders" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "orders_active_user_index" ON "orders" USING btree ("user_id","sequence") WHERE "orders"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "orders_active_provider_index" ON "orders" USING btree ("provider_id") WHERE "orders"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "orders_status_index" ON "orders" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "orders_deadline_index" ON "orders" USING btree ("expires_at") WHERE "orders"."expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_busy_driver_index" ON "orders" USING btree ("busy_driver_id") WHERE "orders"."busy_driver_id" is not null;--> statement-breakpoint
CREATE INDEX "bank_transfers_user_index" ON "bank_transfers" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "bank_transfers_status_index" ON "bank_transfers" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "bank_transfers_deadline_index" ON "bank_transfers" USING btree ("expires_at") WHERE "bank_transfers"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "coupon_uses_code_index" ON "coupon_uses" USING btree ("code","user_id");--> statement-breakpoint
CREATE INDEX "coupons_public_index" ON "coupons" USING btree ("expires_at") WHERE "coupons"."is_public";--> statement-breakpoint
CREATE INDEX "loyalty_entries_user_index" ON "loyalty_entries" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "providers_type_index" ON "providers" USING btree ("type","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "bank_deposits_transaction_index" ON "bank_deposits" USING btree ("bank_transaction_id") WHERE "bank_deposits"."status" <> 'reversed';--> statement-breakpoint
CREATE INDEX "bank_deposits_status_index" ON "bank_deposits" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "bank_deposits_transfer_index" ON "bank_deposits" USING btree ("bank_transfer_id");--> statement-breakpoint
CREATE INDEX "order_returns_order_index" ON "order_returns" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "order_returns_status_index" ON "order_returns" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "service_offers_provider_index" ON "service_offers" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "tickets_user_index" ON "tickets" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "tickets_status_index" ON "tickets" USING btree ("status","sequence");--> statement-breakpoint
CREATE INDEX "photos_user_index" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_user_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_phone_index" ON "users" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_email_index" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_sequence_index" ON "users" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("deleted_requested_at") WHERE "users"."deleted_requested_at" IS NOT NULL;